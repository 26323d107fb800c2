import { randomInt } from 'node:crypto';
import { OPTION_COUNT } from '@dandali/common/assessments.js';

function shuffleItems(items) {
  const shuffledItems = [];
  for (const item of items) {
    shuffledItems.splice(randomInt(shuffledItems.length + 1), 0, item);
  }
  return shuffledItems;
}

/** Returns `questions` (`{ prompt, options }`) in random order, and `answerKey`, the correct option index of each. */
export function shuffleQuestions(sourceQuestions) {
  // Each index is correct equally often, so always choosing the same one scores exactly 25%.
  const answerKey = shuffleItems(
    sourceQuestions.map((question, index) => index % OPTION_COUNT),
  );
  const questions = shuffleItems(sourceQuestions).map(
    ({ prompt, correctOption, wrongOptions }, index) => ({
      prompt,
      options: shuffleItems(wrongOptions).toSpliced(
        answerKey[index],
        0,
        correctOption,
      ),
    }),
  );
  return { questions, answerKey };
}
