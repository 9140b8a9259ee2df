import { foldText } from '../utils/foldText';
import type { IconName } from './Icon';

export interface ItemDescription {
  name: string;
  category: string;
  isCase: boolean;
}

/** Keywords in English, Spanish and Portuguese, folded. The first match wins, so specific kinds come first. */
const ICON_PATTERNS: readonly (readonly [IconName, RegExp])[] = [
  ['cable-data', /\b(cabl|cabo|multicore|loom|snake)/],
  ['microphone-variant', /\b(mics?\b|micro[fp])/],
  ['tune-vertical', /\b(mixer|consol|desk|mezclador|mesa de (som|sonido|luz))/],
  ['headphones', /\b(headset|headphone|in-ear|auricular|fones?\b)/],
  ['radio-handheld', /\b(radio|walkie|intercom|comms|comunica)/],
  ['projector', /\b(projector|proyector|projetor)/],
  ['video-outline', /\b(camera|camara)/],
  ['laptop', /\b(laptop|comput|notebook|portatil|ordenador)/],
  ['speaker', /\b(audio|sound|speaker|subwoofer|amplifi|sonido|altavo|som\b)/],
  ['spotlight-beam', /\b(light|lamp|spot|followspot|luz|luces|ilumina|foco|refletor)/],
  ['television', /\b(video|screen|display|tv\b|pantalla|telas?\b|telao|painel)/],
  ['power-plug-outline', /\b(power|distro|electri|eletri|energia|generator|generador|gerador)/],
  ['hook', /\b(rigging|truss|hoist|estru[ct]|trelica|talha|polipasto)/],
  ['stairs', /\b(stag(e|ing)|deck|riser|escenario|tarima|palco|praticave)/],
  ['guitar-electric', /\b(backline|instrument|guitar)/],
  ['table-furniture', /\b(furniture|table|chair|mobili|mueble|move(l|is)\b|silla|cadeira)/],
  ['shield-check-outline', /\b(safety|barrier|seguridad|seguranca)/],
  ['tools', /\b(tool|herramienta|ferramenta)/],
];

function findIcon(text: string): IconName | undefined {
  const foldedText = foldText(text);
  return ICON_PATTERNS.find(([, pattern]) => pattern.test(foldedText))?.[0];
}

/** Categories are free text, so keywords select the icon. A name can refine its category: a mic is not a speaker. */
export function getItemIcon({ name, category, isCase }: ItemDescription): IconName {
  if (isCase) return 'treasure-chest';
  return findIcon(`${name} ${category}`) ?? 'package-variant-closed';
}
