export const TEMPO_CHECK = {
  id: 'tempo',
  phaseName: 'top',
  label: 'Tempo',
  // The margin is the 90th-percentile difference from the tempo of labelled phases.
  metric: { unit: 'ratio', margin: 1 },
  range: { min: 2.6, max: 4.6 },
  goodTitle: 'Tempo',
  lowFault: {
    title: 'Your backswing is quick for your downswing',
    why: 'An unhurried backswing gives you time to finish turning and speed up through the ball.',
    drill: 'Count “one, two, three” to the top and hit the ball on “four”.',
  },
  highFault: {
    title: 'Your backswing is slow for your downswing',
    why: 'A very slow backswing often ends in a snatch from the top.',
    drill: 'Swing back and through three times without stopping, then hit a ball to that rhythm.',
  },
};
