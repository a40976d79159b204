import { fireEvent, render, screen } from "@testing-library/react-native";
import depositSmash from "../../assets/animations/deposit-smash.json";
import { DeviceLottiePlayer } from "../../src/adapters/device/DeviceLottiePlayer";

describe("DeviceLottiePlayer", () => {
  it("plays once on mount", () => {
    render(<DeviceLottiePlayer source={depositSmash} size={300} onFinish={jest.fn()} />);

    expect(screen.root.props).toMatchObject({ autoPlay: true, loop: false });
  });

  it.each(["animationFinish", "animationFailure"])("calls onFinish on %s", (eventName) => {
    const onFinish = jest.fn();
    render(<DeviceLottiePlayer source={depositSmash} size={300} onFinish={onFinish} />);

    fireEvent(screen.root, eventName, { nativeEvent: {} });

    expect(onFinish).toHaveBeenCalledTimes(1);
  });
});
