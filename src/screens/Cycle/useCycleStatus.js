import { useSelector } from 'react-redux';
import { useToday } from '../../hooks/useToday';
import { selectIsOnline } from '../../store/device';
import {
  selectCycleAnalysis,
  selectIsCycleOutdated,
  selectReproductiveStates,
} from '../../store/diary/cycle';
import { getCycleStatus } from '../../utils/cycleStatus';

/** Returns today's status (see getCycleStatus), and whether it has yet to reflect an offline edit. */
export function useCycleStatus() {
  const today = useToday();
  const analysis = useSelector(selectCycleAnalysis);
  const states = useSelector(selectReproductiveStates);
  const isOutdated = useSelector(selectIsCycleOutdated);
  const isOnline = useSelector(selectIsOnline);

  return {
    status: getCycleStatus(analysis, states, today),
    isWaitingForNetwork: isOutdated && !isOnline,
  };
}
