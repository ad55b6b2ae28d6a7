import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TileOffer } from '../components/TileOffer';
import { TargetSheet, type TargetSheetProps } from './TargetSheet';

export function TargetOffer(props: Omit<TargetSheetProps, 'onClose'>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TileOffer label={t('answers.target.offer')} onPress={() => setIsOpen(true)} />
      {isOpen && <TargetSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
