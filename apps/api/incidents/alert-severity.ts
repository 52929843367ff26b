import type { Alert } from '@pylon/core';
import type { Incident } from '../feeds/operator-feed';
import { FACILITY_PATTERN, matchesAny, splitClauses } from './alert-text';

const SUSPENSION_PATTERNS = [
  /\bsuspended\b/,
  /\btrains (\w+ ){0,2}(not|no longer) (be )?(run|running|operate|operating)\b/,
  /\bno (\w+ line )?(trains?|rail|service)\b/,
  /\bbuses (will |are )?replac(e|ing)\b/,
];

const STATION_CLOSURE_PATTERN = /\bstations? (is |are |remains? |will be )?(temporarily )?closed\b/;

const REDUCED_SERVICE_PATTERNS = [
  /\bsingle track/,
  /\bevery \d+/,
  /\b(offload|bypass|skip)/,
  /\bnot (stop|stopping|serve|serving)\b/,
  // A line that is cut short: "trains run between Tysons and Rosslyn only".
  /\b(run|running|operate|operating) (only )?(between|btwn)\b/,
];

/** A clause that matches reports the end of a disruption, often in the words of the disruption itself. */
const RECOVERY_PATTERNS = [
  /\bno longer (single track|suspended|bypass|offload|delayed)/,
  /\b(has|have) (now )?(been )?(resumed|restored|re ?opened)\b/,
  /\btrains are (now )?(operating|running|serving) (?!every\b)(?!.*\bonly\b).*\bearlier\b/,
];

/** Delays outlast their cause, so they count in a clause that reports a recovery too. */
const DELAY_PATTERN = /(?<!\bno (longer )?)\bdelay(s|ed)?\b/;

/** `IncidentType` decides only when the text does not: WMATA files many delays as `Alert` and recoveries as `Delay`. */
export function getSeverity({ description, incidentType }: Incident): Alert['severity'] {
  const clauses = splitClauses(description);
  const ongoingClauses = clauses.filter(clause => !matchesAny(clause, RECOVERY_PATTERNS));
  if (ongoingClauses.some(reportsSuspension)) return 'suspension';
  if (ongoingClauses.some(clause => matchesAny(clause, REDUCED_SERVICE_PATTERNS))) return 'delay';
  if (clauses.some(clause => DELAY_PATTERN.test(clause))) return 'delay';

  const reportsRecovery = ongoingClauses.length < clauses.length;
  return incidentType.toLowerCase() === 'delay' && !reportsRecovery ? 'delay' : 'info';
}

/** "The entrance at Union Station is closed" closes no station. */
function reportsSuspension(clause: string): boolean {
  const closesStation = STATION_CLOSURE_PATTERN.test(clause) && !FACILITY_PATTERN.test(clause);
  return closesStation || matchesAny(clause, SUSPENSION_PATTERNS);
}
