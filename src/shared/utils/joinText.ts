type OptionalText = string | null | undefined | false;

/** Joins the non-empty `parts` on one line. */
export function joinParts(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function joinLines(lines: OptionalText[]): string {
  return lines.filter(Boolean).join('\n');
}
