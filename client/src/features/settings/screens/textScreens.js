import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';

function createTextScreen(title, textsByHeading) {
  return function TextScreen() {
    return (
      <Screen title={title} isScrollable>
        {Object.entries(textsByHeading).map(([heading, text]) => (
          // A focusable section lets a keyboard scroll the page.
          <Stack key={heading} gap="xs" tabIndex={0}>
            <Text role="heading" variant="card">
              {heading}
            </Text>
            <Text selectable>{text}</Text>
          </Stack>
        ))}
      </Screen>
    );
  };
}

export const PrivacyScreen = createTextScreen('Privacy', {
  'Your profile':
    'Anyone signed in can see your name, handle, photo, bio and follows. Your e-mail address is used only to sign you in.',
  'Your trips':
    'Only a trip’s members see it. Other members never see your private journal entries or private packing items.',
  'What you publish':
    'A post shows what you previewed, to the audience you chose. Confirmation codes are removed. Your journal entry appears in someone else’s post only if you allow it, and you can take it back.',
  'Photos and location':
    'Location and camera details are removed from every uploaded photo. Roamfold reads your location only when you ask it to.',
  'AI suggestions':
    'After you agree, trip details such as places, dates and the wishes you type go to an AI service. Members’ names, codes and journals don’t.',
  'Deleting your data':
    'Signing out removes your trips from this device. Deleting your account removes your profile, your own trips and what you published.',
});

export const CommunityRulesScreen = createTextScreen('Community rules', {
  'Be kind': 'No harassment, threats or hate.',
  'Keep it safe to open': 'No nudity, graphic violence or anything illegal.',
  'Be yourself': 'No impersonation, spam or scams. Share only what you have the right to share.',
  'Respect privacy':
    'Don’t publish other people’s private details, or their photos without asking.',
  'Report and block':
    'Use the menu on a post, comment, template or profile. The author isn’t told who reported them. We remove what breaks these rules and may suspend the account.',
});

export const DataCreditsScreen = createTextScreen('Data credits', {
  'Towns and regions': 'Adapted from GeoNames (geonames.org), under the CC BY licence.',
  Airports: 'Adapted from OpenTravelData, under the CC BY licence, and OurAirports.',
  Countries: 'Outlines from Natural Earth. Names and currencies from Annexare’s countries-list.',
  'Parks and landmarks': 'Listed by an AI model, so a position may be approximate.',
  'Type and icons': 'Assistant, under the SIL Open Font License. Ionicons, under the MIT licence.',
});
