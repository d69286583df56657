import { sumBy } from 'es-toolkit';

import { stageSchema, type Opportunity, type Stage } from '../records/opportunity';

export const STAGES = stageSchema.options;

export const STAGE_LABELS: Record<Stage, string> = { lead: 'Lead', proposal: 'Proposal', won: 'Won', lost: 'Lost' };

export type StageTotals = { count: number; totalMinorUnits: number };

export const sumOpportunities = (opportunities: Opportunity[]): StageTotals => ({
    count: opportunities.length,
    totalMinorUnits: sumBy(opportunities, ({ valueMinorUnits }) => valueMinorUnits ?? 0),
});

/** A follow-up matters only while the opportunity is undecided. `today` is an ISO date. */
export const isOverdue = (
    { stage, followUpDate }: Pick<Opportunity, 'stage' | 'followUpDate'>,
    today: string,
): boolean => (stage === 'lead' || stage === 'proposal') && followUpDate !== null && followUpDate < today;

/** The stage that a card lands in after being dragged `columnOffset` column widths to the right. */
export const getDropStage = (stage: Stage, columnOffset: number): Stage =>
    STAGES[Math.min(STAGES.length - 1, Math.max(0, STAGES.indexOf(stage) + Math.round(columnOffset)))] ?? stage;
