import { compareStrings } from '@gradeline/domain/courseCodes';

// With the importer's limits on text length, this many sections always fit in one document.
const SECTIONS_PER_SHARD = 300;

/**
 * Packs one term's sections into `sections` documents. A document per section would cost a read
 * per section on every later import. The order is canonical, so equal input gives equal documents.
 */
export function encodeSectionShards(schoolId, termLabel, sections) {
  const lines = sections.map((section) => JSON.stringify(section)).sort(compareStrings);
  return Array.from({ length: Math.ceil(lines.length / SECTIONS_PER_SHARD) }, (_, shardIndex) => {
    const start = shardIndex * SECTIONS_PER_SHARD;
    return {
      id: `${schoolId}_${termLabel.replace(' ', '_')}_${shardIndex}`,
      schoolId,
      termLabel,
      sectionsJson: `[${lines.slice(start, start + SECTIONS_PER_SHARD).join(',')}]`,
    };
  });
}

export function decodeSectionShards(shards) {
  return shards.flatMap((shard) => JSON.parse(shard.sectionsJson));
}
