import { METRICS } from './metrics.js';

export const DOWN_THE_LINE_CHECKS = [
  {
    id: 'forwardBendAtAddress',
    phaseName: 'address',
    label: 'Forward bend',
    metric: METRICS.forwardBend,
    range: { min: 21, max: 40 },
    goodTitle: 'Athletic posture',
    lowFault: {
      title: 'You stand too upright',
      why: 'Bending from the hips gives your arms room to swing past your body.',
      drill:
        'Hold a club across your hips and push them back until your arms hang clear of your legs.',
    },
    highFault: {
      title: 'You bend over too far',
      why: 'This much bend is hard to hold, so you are likely to rise during the swing.',
      drill: 'Move closer to the ball until the grip is a hand’s width from your thighs.',
    },
  },
  {
    id: 'bendChangeAtTakeaway',
    phaseName: 'takeaway',
    label: 'Change in bend',
    metric: METRICS.bendChange,
    range: { min: -7, max: 1 },
    goodTitle: 'Posture holds as you start back',
    lowFault: {
      title: 'You straighten up as you start back',
      why: 'Rising early changes your distance from the ball before the swing has begun.',
      drill: 'Hold a towel under both arms and swing to hip height by turning your chest.',
    },
    highFault: {
      title: 'You dip toward the ball as you start back',
      why: 'Reaching out with your chest pulls you onto your toes.',
      drill: 'Start back slowly with your toes lifted inside your shoes.',
    },
  },
  {
    id: 'bendChangeAtTop',
    phaseName: 'top',
    label: 'Change in bend',
    metric: METRICS.bendChange,
    range: { min: -12, max: 3 },
    goodTitle: 'You turn without losing your posture',
    lowFault: {
      title: 'You stand up in the backswing',
      why: 'You have to find your posture again on the way down, which makes contact vary.',
      drill:
        'Hold a club across your shoulders and turn until it points at the ground beyond the ball.',
    },
    highFault: {
      title: 'Your chest drops in the backswing',
      why: 'It crowds the ball, so you have to pull up or bend your arms to avoid the ground.',
      drill: 'In front of a mirror, swing to the top and keep your cap at the same height.',
    },
  },
  {
    id: 'hipThrustAtDownswing',
    phaseName: 'downswing',
    label: 'Hips toward the ball',
    metric: METRICS.hipShift,
    range: { min: -0.06, max: 0.18 },
    goodTitle: 'Your hips leave room for your arms',
    lowFault: {
      title: 'You sit back as you start down',
      why: 'Dropping onto your heels pulls the club in, toward a strike off the toe.',
      drill:
        'Stand with a stick under the arches of both feet and stay balanced on it as you swing.',
    },
    highFault: {
      title: 'Your hips move toward the ball as you start down',
      why: 'They take the space that your arms need, which leads to blocks and hooks.',
      drill:
        'From the top, pull your front pocket back, away from the ball, before your arms move.',
    },
  },
  {
    id: 'bendChangeAtImpact',
    phaseName: 'impact',
    label: 'Change in bend',
    metric: METRICS.bendChange,
    range: { min: -14, max: 4 },
    goodTitle: 'You keep your posture through the ball',
    lowFault: {
      title: 'You stand up through impact',
      why: 'Your hands have to reach for the ball, which brings in thin shots.',
      drill: 'Grip down two inches and hit half shots that still brush the grass.',
    },
    highFault: {
      title: 'Your chest dives at the ball',
      why: 'Getting closer to the ground leads to heavy contact and cramped arms.',
      drill: 'Hit irons off a tee and leave the tee standing.',
    },
  },
  {
    id: 'hipThrustAtImpact',
    phaseName: 'impact',
    label: 'Hips toward the ball',
    metric: METRICS.hipShift,
    range: { min: -0.06, max: 0.21 },
    goodTitle: 'Hips keep their distance from the ball',
    lowFault: {
      title: 'Your hips back away at impact',
      why: 'You end up farther from the ball than you started, and have to stretch for it.',
      drill: 'Hover the club behind the ball at address, and stay over your laces as you swing.',
    },
    highFault: {
      title: 'Your hips push toward the ball at impact',
      why: 'This early extension crowds your hands and moves the strike toward the heel.',
      drill: 'Set up with your seat touching a chair back, and keep contact until after impact.',
    },
  },
  {
    id: 'headRiseAtImpact',
    phaseName: 'impact',
    label: 'Head height',
    metric: METRICS.headRise,
    range: { min: -0.29, max: 0.08 },
    goodTitle: 'Good head height at impact',
    lowFault: {
      title: 'Your head drops into impact',
      why: 'The bottom of your swing drops with it, so the club can meet the ground first.',
      drill: 'Make practice swings that just clip the top of a tee, keeping your chin up.',
    },
    highFault: {
      title: 'Your head lifts before impact',
      why: 'It raises the bottom of your swing, a common cause of topped shots.',
      drill: 'Push a tee into the ground just ahead of the ball and clip it with every shot.',
    },
  },
  {
    id: 'shoulderBalanceAtFinish',
    phaseName: 'finish',
    label: 'Chest beyond the feet',
    metric: METRICS.shoulderBalance,
    range: { min: 0, max: 0.3 },
    goodTitle: 'Balanced finish',
    lowFault: {
      title: 'You finish back on your heels',
      why: 'Falling away from the ball drags the club across it.',
      drill: 'Hold your finish until the ball lands, with your front foot flat on the ground.',
    },
    highFault: {
      title: 'You finish out over your toes',
      why: 'Tipping toward the ball usually starts before impact and moves the strike off center.',
      drill: 'Hit easy shots with your feet together, and stand tall at the finish.',
    },
  },
];
