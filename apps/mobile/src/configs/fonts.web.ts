import icons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import regular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import semibold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import bold from '@fontsource/inter/files/inter-latin-700-normal.woff2';

// `swap` draws text in the system font until Inter arrives, so no screen waits for it.
for (const [weight, url] of Object.entries({ 400: regular, 600: semibold, 700: bold })) {
  document.fonts.add(new FontFace('Inter', `url("${url}")`, { weight, display: 'swap' }));
}
document.fonts.add(new FontFace('Ionicons', `url("${icons}")`, { display: 'block' }));
