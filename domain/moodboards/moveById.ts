/** Moves the entry with `movedId` to the index of the entry with `targetId`. An unknown id changes nothing. */
export const moveById = <Entry extends { id: string }>(
    entries: Entry[],
    movedId: string,
    targetId: string,
): Entry[] => {
    const movedEntry = entries.find(({ id }) => id === movedId);
    const targetIndex = entries.findIndex(({ id }) => id === targetId);
    if (movedEntry === undefined || targetIndex === -1) return entries;

    const otherEntries = entries.filter((entry) => entry !== movedEntry);
    return [...otherEntries.slice(0, targetIndex), movedEntry, ...otherEntries.slice(targetIndex)];
};
