import type { Size } from '@/domain/fitSize';

const LANDSCAPE_FRAME = { width: 1280, height: 720 };
const PORTRAIT_FRAME = { width: 720, height: 1280 };
const FRAMES_PER_SECOND = 30;
const MAX_FADE_SECONDS = 0.6;
/** The most of a render's time that its cross-fade may take. */
const MAX_FADE_FRACTION = 1 / 3;

export type VideoPlan = { frame: Size; durationSeconds: number; clipSeconds: number; fadeSeconds: number };

/** Consecutive clips overlap by one fade, so each is longer than its share of `durationSeconds`. */
export const planVideo = (renders: Size[], durationSeconds: number): VideoPlan => {
    const clipCount = renders.length;
    const portraitCount = renders.filter(({ width, height }) => height > width).length;
    const fadeSeconds = Math.min(MAX_FADE_SECONDS, (durationSeconds / clipCount) * MAX_FADE_FRACTION);
    return {
        frame: portraitCount > clipCount / 2 ? PORTRAIT_FRAME : LANDSCAPE_FRAME,
        durationSeconds,
        clipSeconds: (durationSeconds + (clipCount - 1) * fadeSeconds) / clipCount,
        fadeSeconds,
    };
};

/** Fits a clip of any size in the frame without stretching, and holds its last picture if it is too short. */
const buildClipFilter = ({ frame: { width, height }, clipSeconds }: VideoPlan, index: number): string =>
    `[${index}:v]setpts=PTS-STARTPTS,fps=${FRAMES_PER_SECOND},` +
    `scale=${width}:${height}:force_original_aspect_ratio=decrease:force_divisible_by=2,format=yuv420p,` +
    `pad=${width}:${height}:-1:-1,setsar=1,tpad=stop_mode=clone:stop_duration=${clipSeconds}[clip${index}]`;

const getJoinedLabel = (lastIndex: number): string => (lastIndex === 0 ? '[clip0]' : `[joined${lastIndex}]`);

const buildFadeFilter = ({ clipSeconds, fadeSeconds }: VideoPlan, index: number): string =>
    `${getJoinedLabel(index - 1)}[clip${index}]` +
    `xfade=duration=${fadeSeconds}:offset=${index * (clipSeconds - fadeSeconds)}${getJoinedLabel(index)}`;

export const buildJoinArguments = (plan: VideoPlan, clipPaths: string[], outputPath: string): string[] => {
    const indexes = [...clipPaths.keys()];
    const filters = [
        ...indexes.map((index) => buildClipFilter(plan, index)),
        ...indexes.slice(1).map((index) => buildFadeFilter(plan, index)),
    ];
    return [
        // The demuxer is named, so that a processor's reply cannot be a playlist that opens other files.
        ...clipPaths.flatMap((clipPath) => ['-f', 'mp4', '-t', String(plan.clipSeconds), '-i', clipPath]),
        ...['-filter_complex', filters.join(';'), '-map', getJoinedLabel(clipPaths.length - 1)],
        ...['-t', String(plan.durationSeconds), '-map_metadata', '-1', '-movflags', '+faststart'],
        ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '20', '-pix_fmt', 'yuv420p', outputPath],
    ];
};
