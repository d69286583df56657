import type { ComponentType } from 'react';

import ScanButton from '@/components/capture/ScanButton';
import ScansTab from '@/components/capture/ScansTab';
import SofasTab from '@/components/sofas/SofasTab';
import VersionsTab from '@/components/versions/VersionsTab';
import VideosTab from '@/components/videos/VideosTab';
import type { Permission } from '@/domain/permissions';
import type { Project } from '@/domain/records/project';

import AddPhotoButton from './AddPhotoButton';
import ImagesTab from './ImagesTab';
import RendersTab from './RendersTab';

type ProjectSection = ComponentType<{ project: Project }>;

/** `key` is the route's `tab` parameter. A tab with a `permission` is hidden from whoever lacks it. */
type ProjectTab = { key: string; title: string; Content: ProjectSection; permission?: Permission };

export const PROJECT_TABS: ProjectTab[] = [
    { key: 'images', title: 'Images', Content: ImagesTab },
    { key: 'renders', title: 'Renders', Content: RendersTab },
    { key: 'versions', title: 'Versions', Content: VersionsTab },
    { key: 'scans', title: 'Scans', Content: ScansTab },
    { key: 'videos', title: 'Videos', Content: VideosTab },
    { key: 'sofas', title: 'Sofas', Content: SofasTab },
];

/** The buttons beside the project's name. Each renders nothing where it does not apply. */
export const PROJECT_ACTIONS: { key: string; Action: ProjectSection }[] = [
    { key: 'addPhoto', Action: AddPhotoButton },
    { key: 'scan', Action: ScanButton },
];
