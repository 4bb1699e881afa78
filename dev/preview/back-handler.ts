import { BackHandler } from "react-native"

// Every dialog subscribes to Android's back button, for which React Native Web logs an error.
BackHandler.addEventListener = () => ({ remove() {} })
