/** One rule taken out of a copy of the code, by replacing text as it is bundled. */
export interface Sabotage {
  rule: string;
  file: string;
  find: string;
  put: string;
}

const DEVICE = 'mobile/services/sync';

/** Rules that look optional. The simulation must fail without any one of them. */
export const SABOTAGES: Sabotage[] = [
  {
    rule: 'In a new record, fields outside `changed` count as written by no one',
    file: 'core/sync/merge.ts',
    find: 'for (const group of write.groups) merging.take(group);',
    put: 'write.createIfAbsent = false; merging.take(Object.keys(write.values));',
  },
  {
    rule: 'A derived record names in `changed` only what the user chose',
    file: `${DEVICE}/entryFor.ts`,
    find: 'record ? undefined : edit.chosen',
    put: 'undefined',
  },
  {
    rule: "A device that holds a derived id's tombstone sends all fields",
    file: `${DEVICE}/entryFor.ts`,
    find: 'record ? undefined : edit.chosen',
    put: 'edit.chosen',
  },
  {
    rule: 'An upsert that is not stale revives a tombstone',
    file: 'core/sync/mergeDeletion.ts',
    find: 'if (onlyReorders ||',
    put: 'if (!merging.stale || onlyReorders ||',
  },
  {
    rule: 'A draft that its own device replaced is withdrawn from its notice',
    file: 'core/sync/notices.ts',
    find: 'write.base > 0 && write.base < loss.beatenAt',
    put: 'false',
  },
  {
    rule: 'The purge keeps a stub',
    file: 'backend/sync/purge.ts',
    find: 'await writeRows(trx, stubs);',
    put: `for (const { id } of stubs) await trx.deleteFrom('records').where('id', '=', id).execute();`,
  },
  {
    rule: 'A tombstone that a live conflict names is not purged',
    file: 'backend/sync/purge.ts',
    find: `'conflict.subjectId', '=', 'records.id'`,
    put: `'conflict.subjectId', '=', 'records.entity'`,
  },
  {
    rule: 'The mark is checked on every push, pull and hello',
    file: 'backend/sync/marks.ts',
    find: 'if (seen && seen !== known)',
    put: 'if (false)',
  },
  {
    rule: 'Recovery sets the version of waiting entries to 0',
    file: `${DEVICE}/recovery.ts`,
    find: 'entry.version = 0;',
    put: ';',
  },
  {
    rule: 'Every differing field of a recovered record is a clash, whoever wrote it last',
    file: 'core/sync/mergeFields.ts',
    find: 'const rival = rivalOf(merging, group);',
    put: `const rival = rivalOf(merging, group);
      if (write.recover && rival?.device[0] === write.device[0]) return merging.take(group);`,
  },
  {
    rule: "A further edit of a field takes its last entry's version",
    file: `${DEVICE}/overlay.ts`,
    find: 'hiding?.version ?? ',
    put: '',
  },
  {
    rule: 'A record is stored before the entry that it confirms is removed',
    file: `${DEVICE}/localCopy.ts`,
    find: 'await this.releaseAccepted(() => this.confirmed.store());',
    put: 'await this.releaseAccepted(async () => {}); await this.outboxFiles.update(); await this.confirmed.store();',
  },
  {
    rule: 'A contested entry waits for the page with its conflict record',
    file: `${DEVICE}/acceptances.ts`,
    find: 'if (isCaughtUp ||',
    put: 'if (true ||',
  },
  {
    rule: 'A device pushes under a new name after a recovery',
    file: `${DEVICE}/recovery.ts`,
    find: 'this.count > 0 ?',
    put: 'false ?',
  },
  {
    rule: 'A long text merges by line',
    file: 'core/sync/mergeFields.ts',
    find: 'if (!isLongText(merging, group) ||',
    put: 'if (true ||',
  },
  {
    rule: 'The rivals of a merged text keep their share in it',
    file: 'core/sync/mergeFields.ts',
    find: 'merging.share(group, { [name]: kept });',
    put: 'merging.take(group, { [name]: kept });',
  },
  {
    rule: 'A line that lost is withdrawn only once its own device has retyped it',
    file: 'core/sync/notices.ts',
    find: 'if (!isReplaced(merging, stored, loss))',
    put: 'if (false)',
  },
  {
    rule: 'An edit that arrives after a conversion is relayed',
    file: 'core/sync/mergeConversion.ts',
    find: 'const values = wordsIn(target, pick(write.values, words));',
    put: 'const values = {};',
  },
  {
    rule: 'A conversion that arrives after an edit takes the edit along',
    file: 'core/sync/mergeConversion.ts',
    find: 'if (!editor) return merged;',
    put: 'if (true) return merged;',
  },
  {
    rule: 'The outcome that lost is kept in a notice',
    file: 'core/sync/mergeConversion.ts',
    find: 'merging.beaten.push(',
    put: 'void (',
  },
  {
    rule: 'A relayed write is news even to the device that it was made for',
    file: 'core/sync/history.ts',
    find: 'authorOf(device) + RELAY',
    put: 'device',
  },
  {
    rule: 'An edit that arrives after a finish reaches the next instance',
    file: 'core/sync/mergeSeries.ts',
    find: 'return missedFinish ?',
    put: 'return false ?',
  },
  {
    rule: 'A finish that arrives after an edit takes the edit along',
    file: 'core/sync/mergeSeries.ts',
    find: 'return editor && finishes ?',
    put: 'return false ?',
  },
  {
    rule: 'A relay overwrites only what the record was made with',
    file: 'core/sync/relay.ts',
    find: '!written.includes(name)',
    put: 'true',
  },
];
