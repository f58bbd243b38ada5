import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { buildEmailUrl, buildPhoneUrl, buildWebsiteUrl } from '../../domain/contactLinks';
import type { Sheet } from '../../domain/content';
import { hasCoordinates } from '../../domain/distance';
import { buildDirectionsUrl } from '../utils/directionsUrl';
import { useColors } from './appearance';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { DirectionBox } from './DirectionBox';
import { Icon } from './Icon';
import { Clock, Globe, Mail, MapPin, Navigation, Phone } from './icons';
import { layout } from './layout';
import { SPACE } from './tokens';

interface ContactCardProps {
  sheet: Sheet;
  onOpenUrl: (url: string) => void;
}

/** An address that is only a postal code and a town would lead to the town's centre. */
function getDestination(sheet: Sheet): string | undefined {
  const address = sheet.contact?.address;
  const hasStreet = address && !/^\d{5} [^,]+$/.test(address);
  if (hasStreet) return address;
  return hasCoordinates(sheet) ? `${sheet.lat},${sheet.lng}` : undefined;
}

function getHostName(website: string): string {
  return website.replace(/^https?:\/\/(www\.)?/i, '').split('/')[0];
}

export const ContactCard = memo(function ContactCard({
  sheet,
  onOpenUrl,
}: ContactCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { address, phone, email, website, hours } = sheet.contact ?? {};
  const { organiser } = sheet;
  const destination = getDestination(sheet);

  const details = [
    { name: 'address', icon: MapPin, text: address },
    { name: 'hours', icon: Clock, text: hours },
    { name: 'phone', icon: Phone, text: phone },
    { name: 'email', icon: Mail, text: email },
    { name: 'website', icon: Globe, text: website && getHostName(website) },
  ].filter(({ text }) => text);
  const actions = [
    { label: t('contact.call'), icon: Phone, url: phone && buildPhoneUrl(phone) },
    {
      label: t('contact.directions'),
      icon: Navigation,
      url: destination && buildDirectionsUrl(destination, Platform.OS),
    },
    { label: t('contact.email'), icon: Mail, url: email && buildEmailUrl(email) },
    { label: t('contact.website'), icon: Globe, url: website && buildWebsiteUrl(website) },
  ];
  if (details.length === 0) return null;

  return (
    <Card style={styles.card}>
      <DirectionBox lang="fr" style={layout.stack}>
        {organiser ? (
          <AppText lang="fr" variant="body" isBold>
            {organiser}
          </AppText>
        ) : null}
        {details.map(({ name, icon, text }) => (
          <View key={name} style={layout.row}>
            <Icon icon={icon} size={18} color={colors.mutedInk} />
            <AppText lang="fr" selectable style={layout.fill}>
              {text}
            </AppText>
          </View>
        ))}
      </DirectionBox>
      <View style={layout.wrap}>
        {actions.map(({ label, icon, url }) =>
          url ? (
            <Button
              key={label}
              role="link"
              variant="outlined"
              label={label}
              icon={icon}
              onPress={() => onOpenUrl(url)}
              style={layout.grow}
            />
          ) : null,
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: SPACE.lg, paddingBottom: SPACE.lg } });
