let writeCount = 0;
let isFailingWrite = () => false;

/** Makes writes to the SQLite and file system fakes fail. Indexes count from the call that arms the fault. */
export const writeFaults = {
  failedWriteCount: 0,

  reset() {
    this.failWhen(() => false);
  },

  failWhen(predicate) {
    writeCount = 0;
    this.failedWriteCount = 0;
    isFailingWrite = predicate;
  },

  failAll() {
    this.failWhen(() => true);
  },

  checkWrite(description) {
    const writeIndex = writeCount;
    writeCount += 1;
    if (!isFailingWrite(writeIndex, description)) return;
    this.failedWriteCount += 1;
    throw new Error(`Injected failure of write ${writeIndex}: ${description}`);
  },
};
