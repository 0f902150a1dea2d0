import { useDispatch, useSelector } from 'react-redux';
import { limits } from '../../api/generated/limits';
import { selectVisitQuestions } from '../../store/assistant/selectors';
import { saveVisitQuestions } from '../../store/assistant/thunks';

export const QUESTION_LIMITS = limits.VisitPlanInput.questions;

/** The active profile's questions and their edits. A question's text identifies it. */
export function useVisitQuestions() {
  const dispatch = useDispatch();
  const questions = useSelector(selectVisitQuestions);
  const save = texts => dispatch(saveVisitQuestions(texts));

  return {
    questions,
    isFull: questions.length >= QUESTION_LIMITS.maxItems,
    addQuestion: text => save([...questions, text]),
    replaceQuestion: (oldText, newText) =>
      save(questions.map(text => (text === oldText ? newText : text))),
    removeQuestion: text => save(questions.filter(other => other !== text)),
    moveQuestionToTop: text => save([text, ...questions]),
  };
}
