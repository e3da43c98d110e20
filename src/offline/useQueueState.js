import { useSelector } from 'react-redux';

import { isWaiting } from './changeStatus';

export const useIsOnline = () => useSelector((state) => state.network.isOnline);

export const useWaitingChangeCount = () => useSelector((state) => state.queue.filter(isWaiting).length);
