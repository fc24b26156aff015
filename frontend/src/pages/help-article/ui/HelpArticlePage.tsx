import { articleIn, HelpArticleScreen, helpNavigation } from '@/features/help';
import { isOpenTrip, useTrips } from '@/logbook';
import { useFormat } from '@/shared/i18n';
import {
  useAppNavigation,
  useParams,
} from '@/shared/navigation/useAppNavigation';

export function HelpArticlePage() {
  const { articleId } = useParams<'HelpArticle'>();
  const { language } = useFormat();
  const { close } = useAppNavigation();
  // Trips are listed with the running or next one first.
  const currentTrip = useTrips().find(isOpenTrip)?.trip;
  return (
    <HelpArticleScreen
      article={articleIn(language, articleId)}
      onOpenScreen={({ screen }) =>
        helpNavigation.openScreen(screen, currentTrip?.id)
      }
      onOpenArticle={helpNavigation.openArticle}
      onOpenCentre={helpNavigation.openCentre}
      onBack={close}
    />
  );
}
