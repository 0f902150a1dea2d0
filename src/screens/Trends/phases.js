/** Returns the name of the cycle phase that a result was read against, as a list of one or none. */
export function listPhaseLabels({ cyclePhase }, t) {
  return cyclePhase === 'none' ? [] : [t(`trends:phases.${cyclePhase}`)];
}
