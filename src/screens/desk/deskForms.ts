import {t} from 'i18next';
import * as z from 'zod';
import {
  LONG_TEXT_MAX_LENGTH,
  SHORT_TEXT_MAX_LENGTH,
} from '../../constants/limits';
import {createRequiredTextField} from '../../forms/textFields';
import {deskCategorySchema} from '../../models/deskThread';

export const messageFieldSchema = createRequiredTextField(
  LONG_TEXT_MAX_LENGTH,
  () => t('desk:form.messageRequired'),
);

export const newThreadFormSchema = z.object({
  subject: createRequiredTextField(SHORT_TEXT_MAX_LENGTH, () =>
    t('desk:form.subjectRequired'),
  ),
  category: deskCategorySchema,
  text: messageFieldSchema,
});
