import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { AddMenu } from '../../screens/addMenu/AddMenu';
import { useServices } from '../../services/services';
import { useAppSelector } from '../../state/hooks';
import { selectHasActiveAccounts } from '../../state/selectors/planSelectors';
import { ADD_BUTTON_GRADIENT, SHADOWS } from '../../theme/tokens';

export const ADD_BUTTON_SIZE = 56;

const GRADIENT_STYLE = {
  width: ADD_BUTTON_SIZE,
  height: ADD_BUTTON_SIZE,
  borderRadius: ADD_BUTTON_SIZE / 2,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

/** The floating "+". It appears once there is an account to add records to. */
export function AddButton({ bottom }: { bottom: number }) {
  const { t } = useTranslation();
  const { Gradient } = useServices();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasAccount = useAppSelector(selectHasActiveAccounts);
  if (!hasAccount) return null;

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('common.add')}
        onPress={() => setIsMenuOpen(true)}
        className="absolute right-4 rounded-full active:opacity-80"
        style={[SHADOWS.raised, { bottom }]}
      >
        <Gradient colors={ADD_BUTTON_GRADIENT} style={GRADIENT_STYLE}>
          <Icon name="add" size={30} tone="inverse" />
        </Gradient>
      </Pressable>
      {isMenuOpen && <AddMenu onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
