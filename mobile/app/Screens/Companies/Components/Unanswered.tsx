import { Button } from '@Components/Button';
import { OfferCard } from '@Components/Companies/OfferCard';
import { Section } from '@Components/Section';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useOffers } from '@Hooks/useOffers';
import { useTranslation } from '@Hooks/useTranslation';

const SHOWN = 2;

export function Unanswered() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { offers } = useOffers();
  if (offers.length === 0) return null;

  return (
    <Section title={t('companies.unanswered')}>
      {offers.slice(0, SHOWN).map((offer) => (
        <OfferCard key={offer.activity.id} {...offer} />
      ))}
      {offers.length > SHOWN && (
        <Button
          compact
          variant="text"
          label={t('companies.seeAllCount', { count: offers.length })}
          onPress={() => navigate('Unanswered')}
        />
      )}
    </Section>
  );
}
