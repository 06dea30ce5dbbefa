import { COLLECTION_NAMES } from "../../src/domain/records/constants";
import type { RecordStore } from "../../src/interfaces/database";

const cloneJson = (value) => value && JSON.parse(JSON.stringify(value));

export function createMemoryStore(): RecordStore {
  let committed;
  let staged;

  function getStaged() {
    if (!staged)
      throw new Error(
        "save() and remove() must be called inside transaction()",
      );
    return staged;
  }

  return {
    load: async () => cloneJson(committed),

    save(collection, record) {
      const current = getStaged()[collection];
      staged[collection] = Array.isArray(current)
        ? [...current.filter(({ id }) => id !== record.id), record]
        : record;
    },

    remove(id) {
      for (const name of COLLECTION_NAMES)
        getStaged()[name] = staged[name].filter((record) => record.id !== id);
    },

    async transaction(stageWrites) {
      staged = cloneJson(committed);
      try {
        stageWrites();
        committed = cloneJson(staged);
      } finally {
        staged = undefined;
      }
    },

    async replaceAll(exportFile) {
      committed = cloneJson(exportFile);
    },
  };
}
