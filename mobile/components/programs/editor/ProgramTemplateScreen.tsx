import { TEMPLATE_NAMES, type TemplateName } from '@fanstead/domain/programs/programTemplates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ListCard } from '@/components/common/ListCard';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { BarnIllustration } from '@/components/illustrations/BarnIllustration';
import { ProgramIllustration } from '@/components/illustrations/ProgramIllustration';
import type { ScreenProps } from '@/navigation/types';

const TEMPLATE_PICTURES: Record<TemplateName, ReactElement> = {
  empty: <ProgramIllustration size={56} />,
  dairySummer: <BarnIllustration species="cattle" size={56} />,
  winter: <BarnIllustration species="sheep" size={56} />,
};

export function ProgramTemplateScreen({ navigation }: ScreenProps<'ProgramTemplate'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('programs.add')}>
      <ScrollContent>
        {TEMPLATE_NAMES.map((templateName) => (
          <ListCard
            key={templateName}
            picture={TEMPLATE_PICTURES[templateName]}
            title={t(`programEditor.templates.${templateName}`)}
            subtitle={t(`programEditor.templateHints.${templateName}`)}
            trailing={<Icon name="chevron-forward" size={20} color="muted" />}
            onPress={() => navigation.replace('ProgramEditor', { templateName })}
          />
        ))}
        <AppText variant="small" color="muted" centered>
          {t('programEditor.templateNote')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
