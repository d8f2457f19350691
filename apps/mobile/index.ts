// A run without a screen loads no route file, so the background work is defined here, before the router.
import './src/stores/app/background';
import 'expo-router/entry';
