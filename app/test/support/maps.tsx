import { Component } from 'react';
import { Pressable, View } from 'react-native';

/** Stands in for react-native-maps' native view. It holds a region and draws nothing. */
export default class MapView extends Component {
  region = this.props.initialRegion;

  componentDidMount() {
    // The native view reports that it is ready after React has attached the ref.
    queueMicrotask(() => this.props.onMapReady());
  }

  animateToRegion(region) {
    this.region = region;
    this.props.onRegionChangeComplete(region, {});
  }

  async getMapBoundaries() {
    const { latitude, longitude, latitudeDelta, longitudeDelta } = this.region;
    const getCorner = (sign) => ({
      latitude: latitude + (sign * latitudeDelta) / 2,
      longitude: longitude + (sign * longitudeDelta) / 2,
    });
    return { southWest: getCorner(-1), northEast: getCorner(1) };
  }

  render() {
    return <View accessibilityLabel={this.props.accessibilityLabel}>{this.props.children}</View>;
  }
}

export const Marker = Pressable;
