import { useMutation } from '@tanstack/react-query';

import { shareClientPdf } from '@/api/actions/shareClientPdf';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';
import type { ClientPdfContent } from '@/domain/projects/clientPdf/types';
import type { Project } from '@/domain/records/project';
import { formatFullDate } from '@/util/dates';

import { useClientNames } from '../queries/useClientNames';
import { useWorkspaceQuery } from '../queries/useWorkspaceQuery';
import type { Mutation } from './useOnlineMutation';

/** Works offline when the images are on the device. The caller shows `error`. */
export const useShareClientPdf = (project: Project): Mutation<Pick<ClientPdfContent, 'versions' | 'scans'>> => {
    const services = useServices();
    const { userId, workspaceId, profile } = useCurrentWorkspace();
    const studioName = useWorkspaceQuery(workspaceId).data?.name ?? profile.name;
    const clientName = useClientNames().get(project.clientId) ?? null;

    return useMutation({
        mutationFn: (selection) => {
            const content = {
                ...selection,
                studioName,
                clientName,
                projectName: project.name,
                unitSystem: profile.unitSystem,
                cover: project.cover,
                dateText: formatFullDate(Date.now()),
            };
            return shareClientPdf(services, { userId, workspaceId, content });
        },
    });
};
