import {
  CommonActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';

import { DraftNotice } from '@/features/dashboard';
import { useDrafts } from '@/logbook';

export function RecoveredDrafts() {
  const navigation = useNavigation();
  const drafts = useDrafts();
  // While an editor lies on top, its draft is not one to recover.
  if (!useIsFocused()) return null;
  return drafts.map(({ id, title, route }) => (
    <DraftNotice
      key={id}
      title={title}
      onContinue={() =>
        navigation.dispatch(CommonActions.navigate(route.name, route.params))
      }
    />
  ));
}
