import type { ReactElement } from 'react';

import { AccountSection } from './AccountSection';
import { LabelSection } from './LabelSection';
import { NoticeSection } from './NoticeSection';
import type { SectionProps } from './panelParts';
import { PhoneSection } from './PhoneSection';
import { ReaderSection } from './ReaderSection';

export function DevPanel({ controls }: SectionProps): ReactElement {
  return (
    <>
      <AccountSection controls={controls} />
      <LabelSection controls={controls} />
      <ReaderSection controls={controls} />
      <PhoneSection controls={controls} />
      <NoticeSection controls={controls} />
    </>
  );
}
