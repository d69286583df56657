import type { AssetKind } from '@/domain/records/asset';

export type ImageKind = Exclude<AssetKind, 'video'>;

export const IMAGE_KIND_NAMES: Record<ImageKind, string> = { photo: 'Photo', render: 'Render' };
