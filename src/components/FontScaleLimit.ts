import { createContext } from 'react';
import { FONT_SCALE_LIMITS } from '../theme/metrics';

/** How far the system's text size may enlarge the text inside. Parts that cannot scroll lower it. */
export const FontScaleLimit = createContext<number>(FONT_SCALE_LIMITS.content);
