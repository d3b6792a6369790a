import {
  createTextSchema,
  idParamsSchema,
  latitudeSchema,
  longitudeSchema,
} from '@pipit/domain/common';
import { MAX_COURSE_NAME_LENGTH, newCourseSchema, scorecardSchema } from '@pipit/domain/courses';
import { z } from 'zod';
import { createCursorSchema } from '../lib/pagination.js';
import { parseInput } from '../lib/validation.js';
import { getCourse, getCourseThumbnail } from '../services/courses.read.service.js';
import { searchCourses } from '../services/courses.search.service.js';
import { addCourse, savePlayerScorecard } from '../services/courses.write.service.js';

const searchQuerySchema = z
  .object({
    q: createTextSchema(MAX_COURSE_NAME_LENGTH, 0).default(''),
    lat: z.string().min(1).transform(Number).pipe(latitudeSchema).optional(),
    lng: z.string().min(1).transform(Number).pipe(longitudeSchema).optional(),
    isPlayed: z.stringbool().default(false),
    cursor: createCursorSchema(z.coerce.number().int().min(0).max(1_000_000)),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lng'],
    message: 'lat and lng must be given together',
  });

export async function handleSearchCourses(request, response) {
  const { q, lat, lng, isPlayed, cursor = [0] } = parseInput(searchQuerySchema, request.query);
  const search = {
    text: q,
    position: lat === undefined ? null : { lat, lng },
    isPlayed,
    offset: cursor[0],
  };
  response.json(await searchCourses(request.dependencies, request.userId, search));
}

export async function handleGetCourse(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  response.json(await getCourse(request.dependencies, request.userId, id));
}

export async function handleGetCourseThumbnail(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  response.json(await getCourseThumbnail(request.dependencies, request.userId, id));
}

export async function handleAddCourse(request, response) {
  const course = parseInput(newCourseSchema, request.body);
  response.status(201).json(await addCourse(request.dependencies, request.userId, course));
}

export async function handleSaveScorecard(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  const { holes } = parseInput(scorecardSchema, request.body);
  response.json(await savePlayerScorecard(request.dependencies, request.userId, id, holes));
}
