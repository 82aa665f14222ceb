@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 400;
  src: url('@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf');
}

@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 600;
  src: url('@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf');
}

@font-face {
  font-family: 'IBM Plex Mono';
  font-weight: 600;
  src: url('@expo-google-fonts/ibm-plex-mono/600SemiBold/IBMPlexMono_600SemiBold.ttf');
}
