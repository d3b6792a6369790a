/**
 * The values that are fitted to labelled clips: one for each phase in each view, in phase order.
 * `npm run swing:evaluate` cross-validates them.
 *
 * - `addressLead`: spans from the club's first move to the hands' departure.
 * - `takeawayHandLift`: torso lengths that the hands have risen when the shaft is horizontal.
 * - `topLead`: spans from the top to the downswing phase.
 * - `downswingHandLevel`: the hand level at which the lead arm is horizontal.
 * - `impactPosition`: the fraction of the strike that has passed at impact.
 * - `finishDelay`: spans from impact to the finish.
 */
export const PHASE_PARAMETERS = {
  'face-on': {
    addressLead: 0.5,
    takeawayHandLift: 0.3,
    topLead: 0.23,
    downswingHandLevel: 0.55,
    impactPosition: 0.5,
    finishDelay: 0.95,
  },
  'down-the-line': {
    addressLead: 0.7,
    takeawayHandLift: 0.2,
    topLead: 0.23,
    downswingHandLevel: 0.5,
    impactPosition: 0.5,
    finishDelay: 1.2,
  },
};
