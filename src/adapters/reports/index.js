export function createReportAdapters() {
  return {};
}
