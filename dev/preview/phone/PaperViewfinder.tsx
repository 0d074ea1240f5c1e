import { useSyncExternalStore, type ReactElement } from 'react';
import { QrCode } from '../QrCode';
import type { PaperNote } from './PaperNote';

interface Props {
  paper: PaperNote;
  isTorchOn: boolean;
}

export function PaperViewfinder({ paper, isTorchOn }: Props): ReactElement {
  const code = useSyncExternalStore(paper.subscribe, paper.getCode);
  return (
    <div className="viewfinder" data-torch={isTorchOn} aria-hidden>
      <div className="paper">
        <div className="paper-heading" />
        <QrCode text={code} />
        <div className="paper-lines" />
      </div>
    </div>
  );
}
