import { seedCatalog } from '@/dev/seed/seedCatalog';

import { appBackend } from '../backends';
import { createAdmin, createTeammate } from '../fixtures/accounts';
import { saveScanAs } from '../fixtures/capture';
import { createClient, createOpportunity } from '../fixtures/clients';
import { echoImage, failRequest, grantConsent, queueImageJob, runJob } from '../fixtures/jobs';
import { createFilledMoodboard } from '../fixtures/moodboards';
import { createPhoto, createProject, createVersion } from '../fixtures/projects';
import { createSofa } from '../fixtures/sofas';
import { createShopLookResult } from '../fixtures/teams';

/** A new admin who owns one record of every kind. `text` replaces every name, title, note and prompt. */
export const createFullWorkspace = async (text) => {
    const withText = (...fieldNames) => (text ? Object.fromEntries(fieldNames.map((name) => [name, text])) : {});
    const owner = await createAdmin(appBackend, { creditBalance: 3, ...withText('name', 'workspaceName') });
    const client = await createClient(owner, withText('name', 'contact', 'notes'));
    const project = await createProject(owner, { clientId: client.id, ...withText('name') });
    const [photo] = await Promise.all([createPhoto(owner, project), grantConsent(owner)]);
    const [version, video, moodboard, { scanId }, sofa, jobId, failedJobId] = await Promise.all([
        createVersion(owner, photo, withText('note', 'prompt')),
        createPhoto(owner, project, { kind: 'video', durationSeconds: 5 }),
        createFilledMoodboard(owner, { projectId: project.id, ...withText('title') }),
        saveScanAs(owner, project, { name: 'Kitchen', ...withText('name') }),
        createSofa(owner, { projectId: project.id, ...withText('name') }),
        queueImageJob(owner, photo, withText('prompt')),
        queueImageJob(owner, photo, withText('prompt')),
        queueImageJob(owner, photo, withText('prompt')),
        createOpportunity(owner, { clientId: client.id, ...withText('title') }),
        createShopLookResult(owner, project),
        createTeammate(owner, { role: 'admin', name: 'Tomás Vidal', ...withText('name') }),
        seedCatalog(appBackend),
    ]);
    await runJob(owner, jobId, { editImage: echoImage });
    await runJob(owner, failedJobId, { editImage: failRequest });

    const parameters = {
        projectId: project.id,
        assetId: photo.id,
        videoId: video.id,
        versionId: version.id,
        moodboardId: moodboard.id,
        clientId: client.id,
        itemId: 'sofa-curved',
        sofaId: sofa.id,
        scanId,
        jobId,
    };
    return { owner, project, parameters };
};

const REFUSAL = 'Not available here';

/**
 * Every route file under `app/(app)/`, with what shows once its content has loaded for a user who cannot edit: a text
 * or a control's name. `path` defaults to the file's own. `ownControls` act on the account or a pending scan.
 */
export const ROUTE_VISITS = [
    { file: '(tabs)/index', content: 'Loft', ownControls: ['Retry'] },
    { file: '(tabs)/moodboards', content: 'Warm minimal' },
    { file: '(tabs)/catalog', content: 'Oumé curved sofa' },
    { file: '(tabs)/studio', content: 'Loft', ownControls: ['Retry'] },
    { file: '(tabs)/clients', content: 'Garden studio' },
    { file: '(tabs)/activity', content: /Kitchen/ },
    { file: '(tabs)/more', content: 'Test studio' },
    { file: 'account/index', content: 'Saved looks', ownControls: ['Delete account'] },
    { file: 'account/credits', content: 'Restore purchases', ownControls: ['Restore purchases'] },
    { file: 'account/delete', content: 'Password', ownControls: ['Password', /^Delete .*account/] },
    { file: 'account/privacy', content: 'Privacy and AI' },
    { file: 'account/saved-looks', content: 'Linen sofa' },
    { file: 'catalog/[itemId]', content: 'Oumé curved sofa' },
    { file: 'clients/[clientId]', content: 'Garden studio' },
    { file: 'moodboards/[moodboardId]/index', content: 'Travertine' },
    { file: 'moodboards/[moodboardId]/present', content: '1 / 6' },
    { file: 'moodboards/[moodboardId]/edit', content: 'Travertine' },
    { file: 'on-this-device', content: 'Nothing kept yet' },
    { file: 'pending-scans/index', content: 'Living room', ownControls: ['Retry'] },
    {
        file: 'pending-scans/[localId]',
        content: /^Wall 1/,
        ownControls: ['Retry', 'Upload', 'Rename', 'Discard', 'Move to another project'],
    },
    { file: 'projects/[projectId]/index', content: /^Photo 1/ },
    { file: 'projects/[projectId]/index', query: 'tab=renders', content: /^Render 1/ },
    { file: 'projects/[projectId]/index', query: 'tab=versions', content: 'Warm minimal' },
    { file: 'projects/[projectId]/index', query: 'tab=scans', content: 'Kitchen', ownControls: ['Retry'] },
    { file: 'projects/[projectId]/index', query: 'tab=videos', content: /^5 s/ },
    { file: 'projects/[projectId]/index', query: 'tab=sofas', content: 'Reading sofa' },
    { file: 'projects/[projectId]/new-sofa', content: REFUSAL },
    { file: 'projects/[projectId]/viewer', content: 'Photo 1 of 1' },
    { file: 'projects/[projectId]/viewer', query: 'kind=render', content: 'Render 1 of 1' },
    { file: 'projects/[projectId]/scan', content: new RegExp(`needs a depth sensor|${REFUSAL}`) },
    { file: 'projects/[projectId]/video-maker', content: REFUSAL },
    { file: 'queue', content: 'Queued' },
    { file: 'results/[jobId]', content: 'A curved sofa in moss velvet' },
    { file: 'scans/[scanId]', content: /^Wall 1/ },
    { file: 'sofas/[sofaId]', content: 'Reading sofa' },
    { file: 'studio/[assetId]', content: REFUSAL },
    { file: 'versions/[versionId]', content: 'A linen sofa' },
    { file: 'videos/[assetId]', path: 'videos/[videoId]', content: /^Share/ },
    { file: 'workspaces', content: 'Tomás Vidal', ownControls: ['New workspace'] },
];

export const getVisitLocation = ({ file, path = file, query = '' }, parameters) =>
    `/${path.replace(/^\(tabs\)\/|\/?index$/g, '').replace(/\[(\w+)\]/g, (_match, name) => parameters[name])}?${query}`;
