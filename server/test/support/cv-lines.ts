import { applyLimits } from '../../src/features/cv/apply-limits';
import { buildCvDraft } from '../../src/features/cv/draft/build-draft';
import { parseCv } from '../../src/features/cv/parse/parse-cv';
import { createLines } from '../../src/features/cv/read/lines';
import { createGazetteerGeocoder } from '../../src/services/geocoder';

const services = {
  geocoder: createGazetteerGeocoder(),
  clock: { now: () => new Date('2027-03-01') },
};

/** Returns the draft of a CV that has these lines of text. */
export function importLines(...lines) {
  return buildCvDraft(services, applyLimits(parseCv([createLines(lines.join('\n'))]))).cv;
}
