import icons from '@/assets/fonts/icons.ttf';
import mono from '@/assets/fonts/IBMPlexMono-Regular.ttf';

import { fonts } from './theme';

export const FONT_FILES = { [fonts.icons]: icons, [fonts.mono]: mono };
