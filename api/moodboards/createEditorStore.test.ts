import { addItem, replaceItem } from '@/domain/moodboards/itemEdits';
import { buildColorItem, getIds } from '@/tests/support/moodboardBuilders';

import { AUTOSAVE_DELAY_MS, createEditorStore } from './createEditorStore';

const buildContent = (...itemIds) => ({ items: itemIds.map((id) => buildColorItem(id)), slides: [] });

/** A store at revision 5 of an empty board. Each save stays pending in `requests` until the test settles it. */
const createStore = ({ draft = null, initialVersion = { revision: 5, content: buildContent() } } = {}) => {
    const requests = [];
    const device = { draft };
    const persistence = {
        saveVersion: (version) => new Promise((resolve, reject) => requests.push({ version, resolve, reject })),
        writeDraft: (changedDraft) => (device.draft = changedDraft),
        removeDraft: () => (device.draft = null),
    };
    return { store: createEditorStore(persistence, { initialVersion, draft }), requests, device };
};

const addColor = (store, id) => store.applyEdit((content) => addItem(content, buildColorItem(id)));
const getItemIds = (store) => getIds(store.getState().history.present.items);
const waitForAutosave = () => jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

const createStoreInConflict = () => {
    const context = createStore();
    addColor(context.store, 'local');
    context.store.receiveServerVersion({ revision: 6, content: buildContent('server') });
    return context;
};

beforeEach(() => jest.useFakeTimers());

test('saves quick successive edits once, as the next revision', async () => {
    const { store, requests } = createStore();
    addColor(store, 'a');
    addColor(store, 'b');
    await waitForAutosave();

    expect(requests.map(({ version }) => version)).toEqual([{ revision: 6, content: buildContent('a', 'b') }]);
});

test('keeps a draft and reports saving until the server answers', async () => {
    const { store, device } = createStore();
    addColor(store, 'a');
    await waitForAutosave();

    expect(store.getState().status).toBe('saving');
    expect(device.draft).toEqual({ baseRevision: 5, content: buildContent('a') });
});

test('removes the draft once the server confirms', async () => {
    const { store, requests, device } = createStore();
    addColor(store, 'a');
    await waitForAutosave();
    requests[0].resolve();
    await waitForAutosave();

    expect(store.getState().status).toBe('saved');
    expect(device.draft).toBeNull();
});

test('saves an edit made during a save afterwards, and takes its own save for no conflict', async () => {
    const { store, requests } = createStore();
    addColor(store, 'a');
    await waitForAutosave();
    addColor(store, 'b');
    store.receiveServerVersion(requests[0].version);
    requests[0].resolve();
    await waitForAutosave();

    expect(requests[1].version).toEqual({ revision: 7, content: buildContent('a', 'b') });
});

test('retries a failed save with the same revision', async () => {
    const { store, requests } = createStore();
    addColor(store, 'a');
    await waitForAutosave();
    requests[0].reject(new Error('refused'));
    await waitForAutosave();
    expect(store.getState().status).toBe('failed');

    void store.saveNow();

    expect(requests[1].version).toEqual(requests[0].version);
});

test("shows another tab's save when nothing is unsaved", () => {
    const { store } = createStore();
    store.receiveServerVersion({ revision: 6, content: buildContent('server') });

    expect(getItemIds(store)).toEqual(['server']);
});

test("saves nothing while unsaved changes conflict with another tab's save", async () => {
    const { store, requests } = createStoreInConflict();
    addColor(store, 'later');
    await waitForAutosave();

    expect(store.getState().status).toBe('conflict');
    expect(requests).toEqual([]);
});

test("saves the local version on top of the server's revision when the user keeps it", async () => {
    const { store, requests } = createStoreInConflict();
    store.resolveConflict('local');
    await waitForAutosave();

    expect(requests[0].version).toEqual({ revision: 7, content: buildContent('local') });
});

test.each([
    ['server', 'local'],
    ['local', 'server'],
])('after keeping the %s version, undo brings back the %s one', (keptVersion, otherVersion) => {
    const { store } = createStoreInConflict();
    store.resolveConflict(keptVersion);
    store.undo();

    expect(getItemIds(store)).toEqual([otherVersion]);
});

test('sends a draft that was made on the current revision', () => {
    const { requests } = createStore({ draft: { baseRevision: 5, content: buildContent('draft') } });

    expect(requests[0].version).toEqual({ revision: 6, content: buildContent('draft') });
});

test('reports a conflict for a draft that was made on an older revision', () => {
    const { store } = createStore({ draft: { baseRevision: 4, content: buildContent('draft') } });

    expect(store.getState().status).toBe('conflict');
});

test('discards a draft whose save reached the server before the page closed', () => {
    const { device } = createStore({ draft: { baseRevision: 4, content: buildContent() } });

    expect(device.draft).toBeNull();
});

test('undoes the keystrokes in one field as one step', () => {
    const { store } = createStore({ initialVersion: { revision: 5, content: buildContent('a') } });
    for (const label of ['R', 'Ru', 'Rust']) {
        store.applyEdit((content) => replaceItem(content, buildColorItem('a', { label })), 'a.label');
    }
    store.undo();

    expect(store.getState().history.present).toEqual(buildContent('a'));
});

test('redoes an undone edit', () => {
    const { store } = createStore();
    addColor(store, 'a');
    store.undo();
    store.redo();

    expect(getItemIds(store)).toEqual(['a']);
});

test('undoes past a label that was typed and erased again', () => {
    const { store } = createStore();
    addColor(store, 'a');
    const [item] = store.getState().history.present.items;
    store.applyEdit((content) => replaceItem(content, { ...item, label: 'R' }), 'a.label');
    store.applyEdit((content) => replaceItem(content, item), 'a.label');
    store.undo();
    store.undo();

    expect(getItemIds(store)).toEqual([]);
});
