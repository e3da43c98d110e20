export { AuditLogRow } from './components/AuditLogRow';
export { MemberDataRows, MemberDataSection } from './components/MemberData';
export { OwnDataSection } from './components/OwnDataSection';
export { useAuditLogs } from './hooks/useAuditLogs';
