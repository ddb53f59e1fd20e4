import WeatherScreen from '../../screens/weather/WeatherScreen.js';

export default [{ name: 'Weather', component: WeatherScreen, path: 'weather' }];
