import type { ReactElement } from 'react';

import { LabelSection } from './LabelSection';
import { NoticeSection } from './NoticeSection';
import type { SectionProps } from './panelParts';
import { PhoneSection } from './PhoneSection';

export function DevPanel({ controls }: SectionProps): ReactElement {
  return (
    <>
      <LabelSection controls={controls} />
      <PhoneSection controls={controls} />
      <NoticeSection controls={controls} />
    </>
  );
}
