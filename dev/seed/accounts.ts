import type { Role } from '@/domain/records/membership';

export type SeedAccount = { userId: string; name: string; email: string; role: Role; creditBalance: number };

export const SEED_PASSWORD = 'lintel-demo';
export const SEED_WORKSPACE_ID = 'studio-norte';

export const SEED_ACCOUNTS = {
    admin: { userId: 'maya', name: 'Maya Ruiz', email: 'maya@example.com', role: 'admin', creditBalance: 24 },
    designer: { userId: 'tomas', name: 'Tomás Vidal', email: 'tomas@example.com', role: 'designer', creditBalance: 8 },
    viewer: { userId: 'ines', name: 'Inès Laurent', email: 'ines@example.com', role: 'viewer', creditBalance: 0 },
} satisfies Record<Role, SeedAccount>;
