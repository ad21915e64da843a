// The system can start the app with no screen, and then loads no route, so the task is defined here.
import './src/lib/outbox/background';
import 'expo-router/entry';
