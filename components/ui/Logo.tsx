import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export function Logo() {
  return <Image aria-hidden source={require('@/assets/icon.png')} style={styles.logo} />;
}

const styles = StyleSheet.create({
  logo: { width: 80, height: 80, borderRadius: 22 },
});
