import { MAX_PROMPT_LENGTH } from '../limits';

type Preset = { label: string; text: string };

/** Styles, then lighting. A preset only adds its sentence to the prompt, so nothing hidden is sent. */
export const PRESETS: Preset[] = [
    { label: 'Japandi', text: 'Japandi style: pale oak, linen, low furniture, few objects.' },
    { label: 'Mid-century', text: 'Mid-century style: walnut, tapered legs, brass details.' },
    { label: 'Scandinavian', text: 'Scandinavian style: white walls, light wood, wool textiles.' },
    { label: 'Mediterranean', text: 'Mediterranean style: limewash, terracotta, woven fibers.' },
    { label: 'Industrial', text: 'Industrial style: blackened steel, concrete, aged leather.' },
    { label: 'Art Deco', text: 'Art Deco style: velvet, marble, fluted and geometric details.' },
    { label: 'Daylight', text: 'Bright, even daylight.' },
    { label: 'Evening', text: 'Evening light, with warm lamps switched on.' },
    { label: 'Golden hour', text: 'Low golden sunlight with long shadows.' },
];

const appendText = (prompt: string, text: string): string => {
    const trimmedPrompt = prompt.trimEnd();
    if (trimmedPrompt === '') return text;
    return /[\p{L}\p{N}]$/u.test(trimmedPrompt) ? `${trimmedPrompt}. ${text}` : `${trimmedPrompt} ${text}`;
};

export const hasPreset = (prompt: string, { text }: Preset): boolean => prompt.includes(text);

/** Appends the preset's sentence, or removes it when the prompt still holds it word for word. */
export const togglePreset = (prompt: string, preset: Preset): string =>
    hasPreset(prompt, preset)
        ? prompt
              .split(preset.text)
              .map((part) => part.trim())
              .filter(Boolean)
              .join(' ')
        : appendText(prompt, preset.text);

export const canTogglePreset = (prompt: string, preset: Preset): boolean =>
    togglePreset(prompt, preset).length <= MAX_PROMPT_LENGTH;
