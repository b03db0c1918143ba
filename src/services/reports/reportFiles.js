import { createReportFileName } from '../../utils/reports/fileNames.js';

export function createReportFileService({ adapters, documentCache, storage, userId }) {
  function getFileName(report) {
    return createReportFileName(report, { isHost: report.hostId === userId });
  }

  return {
    /**
     * Resolves to `{ uri, pdfKey }` of the report's PDF on this device. When the current PDF cannot
     * be downloaded, such as offline, that is the last one opened here.
     */
    async openPdf({ id, pdfKey, host }) {
      const entryKey = `openedReport:${id}`;
      const lastOpened = await storage.get(entryKey);
      try {
        const uri = await documentCache.getFileUri(pdfKey);
        await storage.set(entryKey, { pdfKey, isHostDeleted: host.isDeleted });
        if (lastOpened && lastOpened.pdfKey !== pdfKey) {
          await documentCache.removeFile(lastOpened.pdfKey);
        }
        return { uri, pdfKey };
      } catch (error) {
        // A copy from before the landlord's deletion shows what they asked to have removed.
        if (lastOpened?.isHostDeleted !== host.isDeleted) throw error;
        return {
          uri: await documentCache.getFileUri(lastOpened.pdfKey),
          pdfKey: lastOpened.pdfKey,
        };
      }
    },

    sharePdf: (report, uri) => adapters.sharePdf({ uri, fileName: getFileName(report) }),

    /** Asks where to save. Rejects with `save-cancelled` or `save-refused`. */
    savePdf: (report, uri) => adapters.savePdf({ uri, fileName: getFileName(report) }),

    clearDeviceData: () => adapters.clearSharedPdfs(),
  };
}
