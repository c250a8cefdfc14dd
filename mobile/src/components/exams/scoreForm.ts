import { z } from 'zod';

import type { ExamRosterEntry } from '@/api/schema';
import { formatScore, HUNDREDTHS_PER_POINT, parseScore } from '@/utils/score';

/** The typed text of each score, by student id. */
export type ScoreTexts = Record<string, string>;
/** Each score in hundredths, by student id. It is undefined for an empty field. */
export type Scores = Record<string, number | undefined>;

export function createScoresSchema(maxScore: number): z.ZodType<Scores, ScoreTexts> {
  const scoreSchema = z.string().transform((text, context) => {
    if (text.trim() === '') return undefined;
    const scoreHundredths = parseScore(text);
    if (scoreHundredths === undefined) {
      context.addIssue('Enter a number with up to two decimals');
    } else if (scoreHundredths > maxScore * HUNDREDTHS_PER_POINT) {
      context.addIssue(`The maximum is ${maxScore}`);
    }
    return scoreHundredths;
  });
  return z.record(z.string(), scoreSchema);
}

export function toScoreTexts(roster: ExamRosterEntry[]): ScoreTexts {
  return Object.fromEntries(
    roster.map(({ student, scoreHundredths }) => [
      student.id,
      scoreHundredths === undefined ? '' : formatScore(scoreHundredths),
    ]),
  );
}
