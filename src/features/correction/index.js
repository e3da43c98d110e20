export { CloseRequestSheet } from './components/CloseRequestSheet';
export { CorrectionLog } from './components/CorrectionLog';
export { CorrectionSheet } from './components/CorrectionSheet';
export { RequestCard } from './components/RequestCard';
export { RequestSheet } from './components/RequestSheet';
export { UnconfirmedSessionCard } from './components/UnconfirmedSessionCard';
export { WorkSessionSheet } from './components/WorkSessionSheet';
export { useCanCorrect, useCorrectionHistory, useTimesheetReview } from './hooks/useCorrections';
export { getRequestTile, getUnconfirmedTile } from './lib/attentionTiles';
