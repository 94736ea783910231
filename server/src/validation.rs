use std::{fmt::Display, ops::RangeInclusive};

use garde::Validate;

/// Returns `input` when it is valid, or a message that names its first invalid field.
pub fn validate_input<T: Validate<Context = ()>>(input: T) -> Result<T, String> {
    let report = input.validate().err();
    match report.as_ref().and_then(|report| report.iter().next()) {
        None => Ok(input),
        Some((path, error)) => Err(format!("{path}: {error}")),
    }
}

/// Like garde's `range` rule, with a message that includes the value.
pub fn check_range<T: PartialOrd + Display>(
    range: RangeInclusive<T>,
) -> impl FnOnce(&T, &()) -> garde::Result {
    move |value, ()| {
        require_condition(range.contains(value), || {
            let (minimum, maximum) = range.into_inner();
            format!("must be between {minimum} and {maximum}, got {value}")
        })
    }
}

pub fn check_printable(value: &str, (): &()) -> garde::Result {
    require_condition(!value.contains(char::is_control), || {
        format!("must not contain control characters, got {value:?}")
    })
}

pub fn require_condition(is_valid: bool, build_message: impl FnOnce() -> String) -> garde::Result {
    if is_valid {
        Ok(())
    } else {
        Err(garde::Error::new(build_message()))
    }
}
