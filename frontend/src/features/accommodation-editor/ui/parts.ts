import { useTranslation } from 'react-i18next';

import type { Form } from '../model/formSchema';

export interface FormProps {
  form: Form;
}

export const idOf = (part: string) => `accommodation-editor-${part}`;

export const useEditorText = () =>
  useTranslation(['accommodationEditor', 'accommodation', 'common']).t;
