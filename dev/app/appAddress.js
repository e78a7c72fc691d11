import Constants from 'expo-constants';

export default Constants.expoConfig.hostUri;
