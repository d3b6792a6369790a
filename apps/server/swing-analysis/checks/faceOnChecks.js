import { METRICS } from './metrics.js';

export const FACE_ON_CHECKS = [
  {
    id: 'spineTiltAtAddress',
    phaseName: 'address',
    label: 'Spine tilt toward the target',
    metric: METRICS.spineTilt,
    range: { min: -12, max: 2 },
    goodTitle: 'Balanced setup',
    lowFault: {
      title: 'You set up leaning away from the target',
      why: 'A little tilt helps, but this much moves the bottom of your swing behind the ball.',
      drill:
        'Hang a club from your shirt buttons. Tilt only until it points inside your front foot.',
    },
    highFault: {
      title: 'You set up leaning toward the target',
      why: 'With your chest ahead of your hips it is hard to turn behind the ball.',
      drill: 'At address, slide your back hand down your thigh a few inches, then take your grip.',
    },
  },
  {
    id: 'hipShiftAtTakeaway',
    phaseName: 'takeaway',
    label: 'Hips toward the target',
    metric: METRICS.hipShift,
    range: { min: -0.18, max: 0.01 },
    goodTitle: 'Quiet hips as you start back',
    lowFault: {
      title: 'You start back with a slide',
      why: 'Whatever slides back early has to slide forward again, and that is hard to time.',
      drill: 'Hit half shots with your feet together, starting each one by turning your chest.',
    },
    highFault: {
      title: 'Your hips start toward the target',
      why: 'Moving forward as the club goes back leaves you nothing to push from later.',
      drill: 'Put a second ball behind the club head and roll it straight back as you start.',
    },
  },
  {
    id: 'hipShiftAtTop',
    phaseName: 'top',
    label: 'Hips toward the target',
    metric: METRICS.hipShift,
    range: { min: -0.16, max: 0.09 },
    goodTitle: 'Hips stay centered',
    lowFault: {
      title: 'Your hips slide away from the target',
      why: 'Turn around your back hip instead of moving over it. It makes solid contact easier to repeat.',
      drill: 'Swing with a ball under the outside of your back foot.',
    },
    highFault: {
      title: 'Your hips drift forward in the backswing',
      why: 'Getting to your front side this early often makes you fall back on the way down.',
      drill:
        'Make slow backswings and let your front heel lift, so that you turn onto your back leg.',
    },
  },
  {
    id: 'headShiftAtTop',
    phaseName: 'top',
    label: 'Head toward the target',
    metric: METRICS.headShift,
    range: { min: -0.31, max: 0.08 },
    goodTitle: 'Head stays steady',
    lowFault: {
      title: 'Your head moves far off the ball',
      why: 'The bottom of your swing moves with it, which brings in both fat and thin shots.',
      drill: 'With the sun behind you, keep the shadow of your head on a tee as you swing back.',
    },
    highFault: {
      title: 'Your head moves toward the target',
      why: 'From ahead of the ball you have to chop down or back away to reach it.',
      drill: 'Turn until your front shoulder is under your chin, and pause there for a second.',
    },
  },
  {
    id: 'spineTiltAtTop',
    phaseName: 'top',
    label: 'Spine tilt toward the target',
    metric: METRICS.spineTilt,
    range: { min: -16, max: 2 },
    goodTitle: 'Good spine tilt at the top',
    lowFault: {
      title: 'You lean too far back at the top',
      why: 'Your chest has a long way to come back, so the club tends to bottom out early.',
      drill: 'Hold a club across your shoulders and turn with your chest over your belt buckle.',
    },
    highFault: {
      title: 'You lean toward the target at the top',
      why: 'This reverse tilt strains your lower back and makes your arms start the downswing.',
      drill: 'Make three-quarter backswings and finish each with your chest over your back thigh.',
    },
  },
  {
    id: 'hipShiftAtDownswing',
    phaseName: 'downswing',
    label: 'Hips toward the target',
    metric: METRICS.hipShift,
    range: { min: -0.07, max: 0.21 },
    goodTitle: 'Hips in position on the way down',
    lowFault: {
      title: 'Your hips are late starting down',
      why: 'When the arms go first you lose speed, and the club tends to cut across the ball.',
      drill: 'Start with your feet together. Step toward the target, then swing down.',
    },
    highFault: {
      title: 'Your hips race ahead on the way down',
      why: 'A big early slide leaves your arms behind, and your hands have to rescue the shot.',
      drill: 'Hit easy shots with your back heel on the ground until the ball is gone.',
    },
  },
  {
    id: 'hipShiftAtImpact',
    phaseName: 'impact',
    label: 'Hips toward the target',
    metric: METRICS.hipShift,
    range: { min: 0.03, max: 0.45 },
    goodTitle: 'Good hip position at impact',
    lowFault: {
      title: 'Your hips hang back at impact',
      why: 'Hips that move toward the target help you strike the ball first and the turf second.',
      drill: 'Lay a towel a hand’s length behind the ball and hit shots without touching it.',
    },
    highFault: {
      title: 'Your hips slide past the ball',
      why: 'Sliding takes the place of turning, and there is no firm front leg to hit against.',
      drill: 'Stand your bag just outside your front foot and swing slowly without bumping it.',
    },
  },
  {
    id: 'headShiftAtImpact',
    phaseName: 'impact',
    label: 'Head toward the target',
    metric: METRICS.headShift,
    range: { min: -0.3, max: 0.12 },
    goodTitle: 'Head holds its place through impact',
    lowFault: {
      title: 'Your head falls back at impact',
      why: 'Leaning back to lift the ball costs distance and leads to thin contact.',
      drill: 'Hit low punch shots with a 7-iron, finishing with your chest over your front foot.',
    },
    highFault: {
      title: 'Your head lunges forward at impact',
      why: 'Getting ahead of the ball steepens the strike and lowers your flight.',
      drill: 'Watch the back of the ball until the club has passed it.',
    },
  },
  {
    id: 'hipBalanceAtFinish',
    phaseName: 'finish',
    label: 'Hips ahead of center',
    metric: METRICS.hipBalance,
    range: { min: 0.14, max: 0.49 },
    goodTitle: 'You finish on your front side',
    lowFault: {
      title: 'You finish over your back foot',
      why: 'A swing that stops short of the front leg has usually slowed down before the ball.',
      drill: 'Hold each finish for three seconds, and tap your back toe on the ground.',
    },
    highFault: {
      title: 'You finish beyond your front foot',
      why: 'Running out of balance is a sign of more slide than your front leg can stop.',
      drill: 'Swing at three-quarter speed and keep your front foot flat until the ball lands.',
    },
  },
];
