export { ReportSheet, type ReportTarget } from './components/ReportSheet';
export { useBlocking } from './useBlocking';
export { useOpenReportCount } from './useOpenReportCount';
